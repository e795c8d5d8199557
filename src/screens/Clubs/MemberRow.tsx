import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import UserRow from '../../components/users/UserRow';
import type {ClubMember} from '../../services/api/generated/types.gen';

type Props = {member: ClubMember; action?: ReactNode};

const MemberRow = ({member: {user, role}, action}: Props) => {
  const {t} = useTranslation();

  return (
    <UserRow
      user={user}
      detail={role === 'member' ? undefined : t(`clubs.roles.${role}`)}
      action={action}
    />
  );
};

export default MemberRow;
