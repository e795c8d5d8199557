import {
  $,
  type DefinePlugin,
  definePluginConfig,
  type IR,
} from '@hey-api/openapi-ts';

type LimitsPlugin = DefinePlugin<{name: 'limits'}>;

const LIMIT_KEYWORDS = [
  'minLength',
  'maxLength',
  'minimum',
  'maximum',
  'minItems',
  'maxItems',
];

const omitEmptyValues = (entries: [string, object][]): object =>
  Object.fromEntries(entries.filter(([, value]) => Object.keys(value).length));

const getFieldLimits = (field: IR.SchemaObject): object => {
  // A nullable field is a union without a type; its members hold the limits.
  const members = field.type ? [field] : (field.items ?? []);
  return Object.fromEntries(
    members
      .flatMap(member => Object.entries(member))
      .filter(([keyword]) => LIMIT_KEYWORDS.includes(keyword)),
  );
};

const getSchemaLimits = ({properties = {}}: IR.SchemaObject): object =>
  omitEmptyValues(
    Object.entries(properties).map(([name, field]) => [
      name,
      getFieldLimits(field),
    ]),
  );

const generateLimits: LimitsPlugin['Handler'] = ({plugin}) => {
  const entries: [string, object][] = [];
  plugin.forEach('schema', ({name, schema}) => {
    entries.push([name, getSchemaLimits(schema)]);
  });
  const limits = $.fromValue(omitEmptyValues(entries), {layout: 'pretty'});
  plugin.node(
    $.const(plugin.symbol('limits')).export().assign($(limits).as('const')),
  );
};

/**
 * An openapi-ts plugin that writes `limits.gen.ts`, so that a form reads
 * `limits.Schema.field.maxLength` without bundling the whole schemas.
 */
export const createLimitsPlugin = definePluginConfig<LimitsPlugin['Types']>({
  name: 'limits',
  config: {},
  handler: generateLimits,
});
