import { Touchable } from '../controls/Touchable';
import { Column, Row } from '../layout/Boxes';
import { Icon } from '../layout/Icon';
import { Thumbnail } from '../layout/Photo';
import { Text } from '../layout/Text';

/**
 * An item in a list: its photo, brand and name, then `detail` and `children` beneath.
 * @param trailing controls at the row's end, outside what `onPress` covers
 */
export function ItemLine({ item, detail, photoWidth, isDimmed, trailing, children, ...touch }) {
  const summary = (
    <Row>
      <Thumbnail item={item} width={photoWidth} isDimmed={isDimmed} />
      <Column gap={2} grow>
        <Text variant="overline" tone="secondary" numberOfLines={1}>
          {item.brand}
        </Text>
        <Text variant="name" numberOfLines={3}>
          {item.name}
        </Text>
        {detail && (
          <Text variant="small" tone="secondary">
            {detail}
          </Text>
        )}
        {children}
      </Column>
    </Row>
  );

  return (
    <Row gap={4}>
      <Column grow>{touch.onPress ? <Touchable {...touch}>{summary}</Touchable> : summary}</Column>
      {trailing}
    </Row>
  );
}

export function ItemLineWithCheck({ isChecked, ...line }) {
  return (
    <Touchable
      role="checkbox"
      label={line.item.name}
      aria-checked={isChecked}
      onPress={line.onToggle}
    >
      <ItemLine
        item={line.item}
        detail={line.detail}
        trailing={
          <Icon
            name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={26}
            tone="accent"
          />
        }
      />
    </Touchable>
  );
}
