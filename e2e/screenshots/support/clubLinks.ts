export type LinkContext = {findId: (listUrl: string) => Promise<string>};

/** Returns a `link` option that opens the seeded club `name`. */
export const buildClubLink =
  (name: string, suffix = '') =>
  async ({findId}: LinkContext): Promise<string> =>
    `/clubs/${await findId(`/clubs?q=${name}`)}${suffix}`;
