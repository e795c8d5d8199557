import {StyleSheet, View} from 'react-native';

import RemovalNotice from '../../../components/posts/RemovalNotice';
import AppText from '../../../components/ui/AppText';
import {useAppTheme} from '../../../context/ThemeContext';
import type {Note} from '../../../services/api/generated/types.gen';

type Props = {note: Note; numberOfLines?: number};

const NoteText = ({note, numberOfLines}: Props) => {
  const {colors} = useAppTheme();

  if (note.state === 'removed') {
    return <RemovalNotice />;
  }

  return (
    <>
      {note.quotation ? (
        <View style={[styles.quotation, {borderLeftColor: colors.accent}]}>
          <AppText
            variant="quotation"
            color="textSecondary"
            numberOfLines={numberOfLines}>
            {note.quotation}
          </AppText>
        </View>
      ) : null}
      <AppText variant="reading" numberOfLines={numberOfLines}>
        {note.text}
      </AppText>
    </>
  );
};

const styles = StyleSheet.create({
  quotation: {borderLeftWidth: 2, paddingLeft: 10},
});

export default NoteText;
