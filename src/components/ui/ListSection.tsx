import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
} from 'react';

import AppText from './AppText';
import Card from './Card';
import Column from './Column';
import Divider from './Divider';

type Props = PropsWithChildren<{title?: string; footnote?: string}>;

/** A card of list rows with dividers between them. */
const ListSection = ({title, footnote, children}: Props) => (
  <Column gap="sm">
    {title ? (
      <AppText role="heading" variant="name">
        {title}
      </AppText>
    ) : null}
    <Card padded={false}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
    {footnote ? (
      <AppText variant="secondary" color="textSecondary">
        {footnote}
      </AppText>
    ) : null}
  </Column>
);

export default ListSection;
