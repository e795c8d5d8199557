import {useTranslation} from 'react-i18next';
import {Animated, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useAppTheme} from '../../context/ThemeContext';
import {useAnimatedPresence} from '../../hooks/useAnimatedPresence';
import {useContentWidth} from '../../hooks/useContentWidth';
import type {PushMessage} from '../../services/api/generated/types.gen';
import {spacing} from '../../theme/metrics';
import {formatDate} from '../../utils/dates';
import {joinDetails} from '../../utils/text';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Column from '../ui/Column';
import {flexStyles} from '../ui/flexStyles';
import IconButton from '../ui/IconButton';
import IconTile from '../ui/IconTile';
import Row from '../ui/Row';
import Toolbar from '../ui/Toolbar';
import Touchable from '../ui/Touchable';
import {NOTIFICATION_ICONS} from './notificationIcons';

const SLIDE_DISTANCE = 24;

type Props = {
  message: PushMessage;
  visible: boolean;
  onPress: () => void;
  onClose: () => void;
};

const PushBanner = ({message, visible, onPress, onClose}: Props) => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const top = useSafeAreaInsets().top + spacing.xs;
  const width = useContentWidth() - 2 * spacing.sm;
  const {isPresent, progress} = useAnimatedPresence(visible);
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [-SLIDE_DISTANCE, 0],
  });
  const colorStyle = {
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  };
  const details = joinDetails(
    message.occursAt && formatDate(message.occursAt, 'dateTime'),
    message.body,
  );

  if (!isPresent) {
    return null;
  }

  return (
    <Animated.View
      style={[
        styles.banner,
        {top, width, opacity: progress, transform: [{translateY}]},
      ]}>
      <Card padded={false} style={colorStyle}>
        <Toolbar>
          <Touchable onPress={onPress} style={flexStyles.fill}>
            <Row gap="md" padding="md">
              <IconTile {...NOTIFICATION_ICONS[message.kind]} />
              <Column flex>
                <AppText variant="secondaryStrong" numberOfLines={2}>
                  {message.title}
                </AppText>
                {details ? (
                  <AppText
                    variant="secondary"
                    color="textSecondary"
                    numberOfLines={2}>
                    {details}
                  </AppText>
                ) : null}
              </Column>
            </Row>
          </Touchable>
          <IconButton
            icon="x"
            iconSize={18}
            color="textSecondary"
            label={t('notifications.dismiss')}
            onPress={onClose}
          />
        </Toolbar>
      </Card>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  banner: {position: 'absolute', alignSelf: 'center'},
});

export default PushBanner;
