import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {useAppTheme} from '../../context/ThemeContext';
import {layout} from '../../theme/metrics';
import AppText from '../ui/AppText';
import BackButton from '../ui/BackButton';
import Column from '../ui/Column';
import Toolbar from '../ui/Toolbar';
import Touchable, {type TouchableProps} from '../ui/Touchable';

export const CHAT_HEADER_IMAGE_SIZE = 38;

type Props = PropsWithChildren<{
  image: ReactNode;
  title: string;
  subtitle?: string;
  /** Opens the club or the profile. */
  link: Pick<TouchableProps, 'onPress' | 'disabled' | 'accessibilityHint'>;
}>;

/** The children are the buttons on the right. */
const ChatHeader = ({image, title, subtitle, link, children}: Props) => {
  const {colors} = useAppTheme();

  return (
    <Toolbar paddingX="xs" style={[styles.bar, {borderColor: colors.border}]}>
      <BackButton />
      <Touchable {...link} style={styles.link}>
        {image}
        <Column flex>
          <AppText numberOfLines={1} variant="name">
            {title}
          </AppText>
          {subtitle ? (
            <AppText numberOfLines={1} variant="caption" color="textSecondary">
              {subtitle}
            </AppText>
          ) : null}
        </Column>
      </Touchable>
      {children}
    </Toolbar>
  );
};

const styles = StyleSheet.create({
  bar: {borderBottomWidth: 1},
  link: {
    flex: 1,
    minHeight: layout.headerHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
});

export default ChatHeader;
