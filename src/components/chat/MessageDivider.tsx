import {StyleSheet, View} from 'react-native';

import {useAppTheme} from '../../context/ThemeContext';
import {spacing} from '../../theme/metrics';
import AppText from '../ui/AppText';
import Row from '../ui/Row';

type Props = {label: string; isEmphasized?: boolean};

/** A day separator or, emphasized, the unread divider. */
const MessageDivider = ({label, isEmphasized}: Props) => {
  const {colors} = useAppTheme();
  const lineStyle = [
    styles.line,
    {backgroundColor: isEmphasized ? colors.accent : colors.border},
  ];

  return (
    <Row gap="md" paddingX="lg" style={styles.row}>
      <View style={lineStyle} />
      <AppText
        role="heading"
        variant="captionStrong"
        color={isEmphasized ? 'accent' : 'textSecondary'}>
        {label}
      </AppText>
      <View style={lineStyle} />
    </Row>
  );
};

const styles = StyleSheet.create({
  row: {paddingTop: spacing.lg, paddingBottom: spacing.xs},
  line: {flex: 1, height: 1},
});

export default MessageDivider;
