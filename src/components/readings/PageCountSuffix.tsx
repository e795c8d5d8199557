import AppText from '../ui/AppText';

type Props = {pageCount: number | null};

/** The "/ 382" at the end of a page field. */
const PageCountSuffix = ({pageCount}: Props) =>
  pageCount !== null && (
    <AppText color="textSecondary">{`/ ${pageCount}`}</AppText>
  );

export default PageCountSuffix;
