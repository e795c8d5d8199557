import type {IconName} from './icons';

/** A labeled button that a component renders in its own style. */
export type Action = {label: string; onPress: () => void};

/** One choice of a picker or a group of chips. */
export type Option<Value> = {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
};
