import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useAppTheme} from '../../context/ThemeContext';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useMessagePreview} from '../../hooks/useMessagePreview';
import type {MessageSummary} from '../../services/api/generated/types.gen';
import {layout, radius, spacing} from '../../theme/metrics';
import {getUserName} from '../../utils/userNames';
import AppText from '../ui/AppText';
import Touchable from '../ui/Touchable';

type QuoteTextProps = {message: MessageSummary; isOnFill?: boolean};

const QuoteText = ({message, isOnFill}: QuoteTextProps) => {
  const {t} = useTranslation();
  const isOwn = message.sender.id === useCurrentUser().id;
  const preview = useMessagePreview(message);

  return (
    <>
      <AppText
        variant="secondaryStrong"
        color={isOnFill ? 'onFill' : 'accent'}
        numberOfLines={1}>
        {isOwn ? t('common.you') : getUserName(message.sender)}
      </AppText>
      <AppText
        variant="secondary"
        color={isOnFill ? 'onFill' : 'textSecondary'}
        numberOfLines={1}>
        {preview}
      </AppText>
    </>
  );
};

type Props = {
  /** Null when the quoted message is deleted or hidden. */
  message: MessageSummary | null;
  isOnFill?: boolean;
  onPress?: (message: MessageSummary) => void;
};

const QuotedMessage = ({message, isOnFill, onPress}: Props) => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const quoteColors = isOnFill
    ? {backgroundColor: colors.fillInset, borderColor: colors.onFill}
    : {backgroundColor: colors.surfaceRaised, borderColor: colors.accent};

  return (
    <Touchable
      disabled={!message || !onPress}
      onPress={() => message && onPress?.(message)}
      style={[styles.quote, quoteColors]}>
      {message ? (
        <QuoteText message={message} isOnFill={isOnFill} />
      ) : (
        <AppText
          variant="secondary"
          color={isOnFill ? 'onFill' : 'textSecondary'}>
          {t('chat.message.quoteUnavailable')}
        </AppText>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  quote: {
    minHeight: layout.touchTarget,
    justifyContent: 'center',
    marginTop: 2,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderLeftWidth: 3,
    borderRadius: radius.small,
  },
});

export default QuotedMessage;
