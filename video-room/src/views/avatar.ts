import type {UserSummary} from '../../../src/services/api/generated/types.gen';
import {avatarColors} from '../../../src/theme/palettes';
import {selectByHash} from '../../../src/utils/hash';
import {getInitial} from '../../../src/utils/text';
import {createElement} from './dom';

export const createAvatar = (user: UserSummary): HTMLElement => {
  const avatar = createElement('span', 'avatar', getInitial(user.displayName));
  avatar.ariaHidden = 'true';
  avatar.style.backgroundColor = selectByHash(avatarColors, user.id);
  if (user.avatarUrl) {
    const image = avatar.appendChild(createElement('img', ''));
    Object.assign(image, {src: user.avatarUrl, alt: ''});
  }
  return avatar;
};
