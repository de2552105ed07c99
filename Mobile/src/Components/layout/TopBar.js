import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../../Context/AppearanceContext';
import { IconButton } from '../controls/IconButton';
import { Row } from './Boxes';
import { Text } from './Text';

export function TopBar({ title, isWordmark, hasBack, actions }) {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <View style={{ backgroundColor: useColors().header, paddingTop: top }}>
      <Row gap={0} style={styles.bar}>
        {hasBack && (
          <IconButton icon="arrow-left" label="Back" tone="onHeader" onPress={navigation.goBack} />
        )}
        <Text
          variant={isWordmark ? 'wordmark' : 'title'}
          tone="onHeader"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={[styles.title, !hasBack && styles.firstTitle]}
        >
          {title}
        </Text>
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
