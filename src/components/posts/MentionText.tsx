import {Text} from 'react-native';

import {useAppTheme} from '../../context/ThemeContext';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import type {ColorToken} from '../../theme/colors';
import {splitMentions} from '../../utils/mentions';

type Props = {text: string; linkColor?: ColorToken};

/** The content of an AppText: `text` with each `@handle` linked to its profile. */
const MentionText = ({text, linkColor = 'accent'}: Props) => {
  const {colors} = useAppTheme();
  const navigation = useAppNavigation();

  return splitMentions(text).map(({text: segmentText, handle}, index) =>
    handle ? (
      <Text
        key={index}
        role="link"
        onPress={() => navigation.navigate('Profile', {handle})}
        style={{color: colors[linkColor]}}>
        {segmentText}
      </Text>
    ) : (
      segmentText
    ),
  );
};

export default MentionText;
