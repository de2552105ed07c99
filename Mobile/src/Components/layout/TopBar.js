import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../../Context/AppearanceContext';
import { IconButton } from '../controls/IconButton';
import { Row } from './Boxes';
import { Text } from './Text';
import { Wordmark } from './Wordmark';

export function TopBar({ title, isWordmark, hasBack, actions }) {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const heading = {
    tone: 'onHeader',
    numberOfLines: 1,
    maxFontSizeMultiplier: 1.3,
    style: [styles.title, !hasBack && styles.firstTitle],
  };

  return (
    <View style={{ backgroundColor: useColors().header, paddingTop: top }}>
      <Row gap={0} style={styles.bar}>
        {hasBack && (
          <IconButton icon="arrow-left" label="Back" tone="onHeader" onPress={navigation.goBack} />
        )}
        {isWordmark ? (
          <Wordmark {...heading} />
        ) : (
          <Text variant="title" role="heading" {...heading}>
            {title}
          </Text>
        )}
        {actions}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 56, paddingHorizontal: 6 },
  title: { flex: 1, marginHorizontal: 4 },
  firstTitle: { marginLeft: 10 },
});
