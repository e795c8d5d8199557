import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import AppText from '../../components/ui/AppText';
import Card from '../../components/ui/Card';
import Checkbox from '../../components/ui/Checkbox';
import Column from '../../components/ui/Column';
import {flexStyles} from '../../components/ui/flexStyles';
import Row from '../../components/ui/Row';
import Touchable from '../../components/ui/Touchable';
import Avatar from '../../components/users/Avatar';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import type {ManagedMember} from '../../services/api/generated/types.gen';
import {spacing} from '../../theme/metrics';
import {formatShortAge} from '../../utils/dates';
import {joinDetails} from '../../utils/text';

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
  const navigation = useAppNavigation();

  return (
    <Card gap="md">
      <Row style={styles.heading}>
        <Checkbox
          hideLabel
          label={t('clubs.manager.selectUser', {name: user.displayName})}
          checked={isSelected}
          onChange={onSelect}
        />
        <Touchable
          style={flexStyles.fill}
          onPress={() => navigation.navigate('Profile', {userId: user.id})}>
          <Row gap="md">
            <Avatar user={user} />
            <Column flex>
              <AppText variant="name">{user.displayName}</AppText>
              <AppText variant="handle" color="textSecondary">
                {joinDetails(`@${user.handle}`, formatShortAge(changedAt))}
              </AppText>
            </Column>
          </Row>
        </Touchable>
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
