import {X} from 'lucide';

import {texts} from '../i18n/texts';
import {createButton, createElement, createIconButton, type Child} from './dom';

const TOAST_DURATION_MS = 4000;

type SheetAction = {label: string; isDestructive?: boolean; onSelect(): void};

export const showSheet = (
  title: string,
  ...children: Child[]
): HTMLDialogElement => {
  const header = createElement(
    'header',
    'sheet-header',
    createElement('h2', '', title),
    createIconButton(X, texts.close, () => dialog.close()),
  );
  const body = createElement('div', 'sheet-body', ...children);
  const dialog = createElement('dialog', 'sheet', header, body);
  dialog.ariaLabel = title;
  // A click on the backdrop has the dialog itself as its target.
  dialog.addEventListener(
    'click',
    ({target}) => target === dialog && dialog.close(),
  );
  dialog.addEventListener('close', () => dialog.remove());
  document.body.append(dialog);
  dialog.showModal();
  return dialog;
};

export const showActionSheet = (
  title: string,
  message: string | false,
  actions: SheetAction[],
): void => {
  const createActionButton = ({label, isDestructive, onSelect}: SheetAction) =>
    createButton(
      isDestructive ? 'button destructive' : 'button',
      () => {
        dialog.close();
        onSelect();
      },
      label,
    );
  const dialog = showSheet(
    title,
    message && createElement('p', 'secondary', message),
    ...actions.map(createActionButton),
  );
};

export const showActionFailure = (): void => {
  const toast = createElement('p', 'toast', texts.actionFailed);
  toast.role = 'alert';
  // An open dialog is drawn over everything that is outside it.
  (document.querySelector('dialog[open]') ?? document.body).append(toast);
  setTimeout(() => toast.remove(), TOAST_DURATION_MS);
};
