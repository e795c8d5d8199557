import {useState} from 'react';

import type {ScreenProps} from '../../navigation/routes';
import InvitationCodeForm from './InvitationCodeForm';
import InvitationLookup from './InvitationLookup';

const ClubInvitationScreen = ({route}: ScreenProps<'ClubInvitation'>) => {
  const [code, setCode] = useState(route.params?.code ?? '');
  const [isEditing, setIsEditing] = useState(code === '');

  const handleSubmit = (submittedCode: string) => {
    setCode(submittedCode);
    setIsEditing(false);
  };

  return isEditing ? (
    <InvitationCodeForm initialCode={code} onSubmit={handleSubmit} />
  ) : (
    <InvitationLookup code={code} onEditCode={() => setIsEditing(true)} />
  );
};

export default ClubInvitationScreen;
