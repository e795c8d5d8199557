import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import AuthorLink from '../../components/posts/AuthorLink';
import AppText from '../../components/ui/AppText';
import Card from '../../components/ui/Card';
import Checkbox from '../../components/ui/Checkbox';
import Row from '../../components/ui/Row';
import type {ManagedMember} from '../../services/api/generated/types.gen';
import {spacing} from '../../theme/metrics';

type Props = PropsWithChildren<{
  request: ManagedMember;
  isSelected: boolean;
  onSelect: (isSelected: boolean) => void;
}>;

const JoinRequestCard = ({
  request: {user, note, changedAt},
  isSelected,
  onSelect,
  children,
}: Props) => {
  const {t} = useTranslation();

  return (
    <Card gap="md">
      <Row style={styles.heading}>
        <Checkbox
          hideLabel
          label={t('clubs.manager.selectUser', {name: user.displayName})}
          checked={isSelected}
          onChange={onSelect}
        />
        <AuthorLink content={{author: user, createdAt: changedAt}} />
      </Row>
      {note ? <AppText>{note}</AppText> : null}
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  // Aligns the box, which is centered in its touch target, with the card's padding.
  heading: {marginLeft: -spacing.md},
});

export default JoinRequestCard;
