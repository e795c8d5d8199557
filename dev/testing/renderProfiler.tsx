import {waitFor} from '@testing-library/react-native';
import {Profiler, type ComponentType} from 'react';

/** The ids of the profiled components that have rendered since it was cleared. */
export const renderedIds = new Set<string>();

/** For `jest.mock`: wraps a module's component in a Profiler that `getId` names. */
export const createProfiledComponent =
  <Props extends object>(
    {default: Component}: {default: ComponentType<Props>},
    getId: (props: Props) => string = () => 'list',
  ) =>
  (props: Props) => (
    <Profiler id={getId(props)} onRender={id => renderedIds.add(id)}>
      <Component {...props} />
    </Profiler>
  );

/** A list keeps rendering after its first row appears, while it measures the others. */
export const waitUntilRendersStop = (): Promise<void> =>
  waitFor(() => {
    const renderCount = renderedIds.size;
    renderedIds.clear();
    expect(renderCount).toBe(0);
  });
