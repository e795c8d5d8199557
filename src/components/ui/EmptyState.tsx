import {StyleSheet} from 'react-native';

import type {Tone} from '../../theme/colors';
import AppText from './AppText';
import Button from './Button';
import Column from './Column';
import CoversIllustration from './CoversIllustration';
import IconIllustration from './IconIllustration';
import type {IconName} from './icons';
import IconTile from './IconTile';
import Row from './Row';
import type {Action} from './types';

export type EmptyStateProps = {
  /** Without an icon, the illustration is three book covers. */
  icon?: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: Action & {loading?: boolean};
  secondaryAction?: Action;
  /** A smaller version for a section of a screen or a sheet. */
  compact?: boolean;
};

const Illustration = ({
  icon,
  tone,
  compact,
}: Pick<EmptyStateProps, 'icon' | 'tone' | 'compact'>) => {
  if (compact) {
    return <IconTile icon={icon ?? 'book-open'} tone={tone} size={48} />;
  }
  return icon ? (
    <IconIllustration icon={icon} tone={tone} />
  ) : (
    <CoversIllustration />
  );
};

const EmptyState = ({
  icon,
  tone,
  title,
  message,
  action,
  secondaryAction,
  compact,
}: EmptyStateProps) => (
  <Column
    align="center"
    justify="center"
    gap={compact ? 'md' : 'lg'}
    paddingX="xl"
    paddingY={compact ? 'lg' : 'xxl'}
    style={!compact && styles.fill}>
    <Illustration icon={icon} tone={tone} compact={compact} />
    <Column gap="xs" style={styles.text}>
      <AppText
        role="heading"
        variant={compact ? 'name' : 'title'}
        align="center">
        {title}
      </AppText>
      {message ? (
        <AppText
          variant={compact ? 'secondary' : 'body'}
          color="textSecondary"
          align="center">
          {message}
        </AppText>
      ) : null}
    </Column>
    {(action || secondaryAction) && (
      <Row wrap gap="sm" justify="center" style={styles.text}>
        {action && (
          <Button {...action} style={secondaryAction && styles.fill} />
        )}
        {secondaryAction && (
          <Button
            variant="secondary"
            {...secondaryAction}
            style={action && styles.fill}
          />
        )}
      </Row>
    )}
  </Column>
);

const styles = StyleSheet.create({
  fill: {flexGrow: 1},
  text: {width: '100%', maxWidth: 320},
});

export default EmptyState;
