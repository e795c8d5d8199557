type Area = {errors: object};

type ErrorCode<Areas extends Record<string, Area>> = {
  [Name in keyof Areas]: keyof Areas[Name]['errors'];
}[keyof Areas];

/** Adds an `errors` object that holds the error texts of all `areas` by code. */
export const mergeAreas = <Areas extends Record<string, Area>>(
  areas: Areas,
): Areas & {errors: Record<ErrorCode<Areas>, string>} => ({
  ...areas,
  errors: Object.assign({}, ...Object.values(areas).map(area => area.errors)),
});
