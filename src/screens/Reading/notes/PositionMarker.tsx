import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import AppText from '../../../components/ui/AppText';
import Icon from '../../../components/ui/Icon';
import Row from '../../../components/ui/Row';
import {useAppTheme} from '../../../context/ThemeContext';

const PositionMarker = () => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();

  return (
    <Row gap="sm">
      <Icon filled name="bookmark" size={16} color="accent" />
      <AppText variant="captionStrong" color="accent">
        {t('readings.notes.youAreHere')}
      </AppText>
      <View style={[styles.line, {backgroundColor: colors.accent}]} />
    </Row>
  );
};

const styles = StyleSheet.create({
  line: {flex: 1, height: 1},
});

export default PositionMarker;
