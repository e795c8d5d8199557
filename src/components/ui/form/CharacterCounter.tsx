import {formatNumber} from '../../../utils/numbers';
import {countCodePoints} from '../../../utils/text';
import AppText from '../AppText';

const NEAR_LIMIT_RATIO = 0.8;

type Props = {
  text: string;
  limit: number;
  /** By default the counter appears only near the limit. */
  alwaysVisible?: boolean;
};

const CharacterCounter = ({text, limit, alwaysVisible}: Props) => {
  const length = countCodePoints(text);

  if (!alwaysVisible && length < limit * NEAR_LIMIT_RATIO) {
    return null;
  }

  return (
    <AppText
      variant="captionStrong"
      color={length > limit ? 'error' : 'textSecondary'}>
      {`${formatNumber(length)} / ${formatNumber(limit)}`}
    </AppText>
  );
};

export default CharacterCounter;
