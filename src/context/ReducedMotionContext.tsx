import {
  createContext,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import {AccessibilityInfo} from 'react-native';

const ReducedMotionContext = createContext(false);

export const ReducedMotionProvider = ({children}: PropsWithChildren) => {
  const [isReduced, setIsReduced] = useState(false);

  useEffect(() => {
    const loadInitialValue = async () => {
      if (await AccessibilityInfo.isReduceMotionEnabled()) {
        setIsReduced(true);
      }
    };
    loadInitialValue();
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsReduced,
    );
    return () => subscription.remove();
  }, []);

  return (
    <ReducedMotionContext value={isReduced}>{children}</ReducedMotionContext>
  );
};

export const useReducedMotion = (): boolean => useContext(ReducedMotionContext);
