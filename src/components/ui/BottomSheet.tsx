import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useAnimatedPresence} from '../../hooks/useAnimatedPresence';
import BottomSheetPanel, {type BottomSheetProps} from './BottomSheetPanel';
import Overlay from './Overlay';

/**
 * The children mount on opening and unmount after closing. Keep the state of a
 * text input in a child: a value that crosses the portal arrives one render
 * late and moves the cursor.
 */
const BottomSheet = (props: BottomSheetProps) => {
  const insets = useSafeAreaInsets();
  const {progress, isPresent} = useAnimatedPresence(props.visible);

  if (!isPresent) {
    return null;
  }

  return (
    <Overlay
      visible={props.visible}
      backdropOpacity={progress}
      keyboardOffset={-insets.bottom}
      onClose={props.onClose}>
      <BottomSheetPanel {...props} progress={progress} />
    </Overlay>
  );
};

export default BottomSheet;
