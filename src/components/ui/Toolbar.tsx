import {MaxFontScaleContext} from '../../context/MaxFontScaleContext';
import {BAR_MAX_FONT_SCALE} from '../../theme/typography';
import type {ColumnProps} from './Column';
import Row from './Row';

/** A row of a title and controls that stays on one line at any text size. */
const Toolbar = (props: ColumnProps) => (
  <MaxFontScaleContext value={BAR_MAX_FONT_SCALE}>
    <Row role="toolbar" {...props} />
  </MaxFontScaleContext>
);

export default Toolbar;
