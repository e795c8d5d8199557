import {StyleSheet} from 'react-native';

import {openWebLink} from '../../services/openWebLink';
import {splitWebLinks} from '../../utils/webLinks';
import MentionText from '../posts/MentionText';
import AppText from '../ui/AppText';

type Props = {text: string; isOnFill?: boolean};

/** A message's text with its mentions and web addresses as links. */
const MessageText = ({text, isOnFill}: Props) => {
  const linkColor = isOnFill ? 'onFill' : 'accent';

  return (
    <AppText color={isOnFill ? 'onFill' : 'text'}>
      {splitWebLinks(text).map((segment, index) =>
        segment.isLink ? (
          <AppText
            key={index}
            role="link"
            color={linkColor}
            onPress={() => openWebLink(segment.text)}
            style={styles.link}>
            {segment.text}
          </AppText>
        ) : (
          <MentionText key={index} text={segment.text} linkColor={linkColor} />
        ),
      )}
    </AppText>
  );
};

const styles = StyleSheet.create({
  link: {textDecorationLine: 'underline'},
});

export default MessageText;
