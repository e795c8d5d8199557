import {readdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {expect} from '@playwright/test';
import PostalMime, {type Email} from 'postal-mime';

import {getMailDirectory} from '../../dev/scripts/environment';
import {E2E_STACK} from './stack';

const INBOX_DIRECTORY = path.join(getMailDirectory(E2E_STACK), 'new');
const DELIVERY_TIMEOUT_MS = 30_000;

/** Returns the mails that `recipient` has received so far, newest first. */
export const readMails = async (recipient: string): Promise<Email[]> => {
  const filePaths = readdirSync(INBOX_DIRECTORY)
    .map(fileName => path.join(INBOX_DIRECTORY, fileName))
    .sort((left, right) => statSync(right).mtimeMs - statSync(left).mtimeMs);
  const mails = await Promise.all(
    filePaths.map(filePath => PostalMime.parse(readFileSync(filePath))),
  );
  return mails.filter(({to}) => to?.some(({address}) => address === recipient));
};

/** Waits for a mail to `recipient` whose text matches, and returns the match. */
export const waitForMail = async (
  recipient: string,
  pattern: RegExp,
): Promise<string> => {
  let matchedText = '';
  await expect(async () => {
    const mails = await readMails(recipient);
    const text = mails.map(mail => `${mail.subject}\n${mail.text}`).join('\n');
    expect(text).toMatch(pattern);
    matchedText = text.match(pattern)?.[0] ?? '';
  }).toPass({timeout: DELIVERY_TIMEOUT_MS});
  return matchedText;
};
