import {Platform, type ViewProps} from 'react-native';

/** iOS has no trait for `tab` or `tablist`; VoiceOver identifies tabs by a `tabbar` parent. */
export const tabListProps: ViewProps = {
  ...(Platform.OS === 'ios'
    ? {accessibilityRole: 'tabbar'}
    : {role: 'tablist'}),
  // A flattened view has no role.
  collapsable: false,
};
