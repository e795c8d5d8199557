import {createElement as createSvgElement, type IconNode} from 'lucide';
import type {StoreApi} from 'zustand/vanilla';

export type Child = Node | string | false;

/** Strings become text nodes, so names and titles are never parsed as markup. */
export const createElement = <Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  className: string,
  ...children: Child[]
): HTMLElementTagNameMap[Tag] => {
  const element = document.createElement(tag);
  element.className = className;
  element.append(...children.filter(child => child !== false));
  return element;
};

/** An icon without `label` is hidden from screen readers. */
export const createIcon = (icon: IconNode, label?: string): SVGElement =>
  createSvgElement(
    icon,
    label ? {role: 'img', 'aria-label': label} : {'aria-hidden': 'true'},
  );

export const createButton = (
  className: string,
  onClick: () => void,
  ...children: Child[]
): HTMLButtonElement => {
  const button = createElement('button', className, ...children);
  button.addEventListener('click', onClick);
  return button;
};

export const createIconButton = (
  icon: IconNode,
  label: string,
  onClick: () => void,
): HTMLButtonElement => {
  const button = createButton('icon-button', onClick, createIcon(icon));
  button.ariaLabel = label;
  return button;
};

export const showView = (className: string, ...children: Child[]): void =>
  document.body.replaceChildren(createElement('main', className, ...children));

/** Calls `render` now and after every change of `store`. */
export const bindStore = <State>(
  store: StoreApi<State>,
  render: (state: State) => void,
): void => {
  render(store.getState());
  store.subscribe(render);
};
