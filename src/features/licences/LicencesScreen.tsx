import { FlashList } from '@shopify/flash-list';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../../ui/Divider';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { navigateBack } from '../../ui/navigateBack';
import { Screen } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { SCREEN_MARGIN } from '../../ui/theme';
import { COMPONENT_CREDITS, DATA_CREDITS, FONT_CREDITS } from './credits';
import { CreditSection } from './CreditSection';
import { listLibraryLicences, type LibraryLicence } from './libraryLicences';

function Credits(): ReactNode {
  return (
    <View style={styles.credits}>
      <View style={styles.titles}>
        <Text variant="display" role="heading">
          Licences
        </Text>
        <Text color="textSecondary">
          This app is built on open data and open software. Thank you to everyone who made them.
        </Text>
      </View>
      <CreditSection title="Data" credits={DATA_CREDITS} />
      <CreditSection title="Fonts" credits={FONT_CREDITS} />
      <CreditSection title="Components" credits={COMPONENT_CREDITS} />
      <Text variant="overline" role="heading">
        Libraries
      </Text>
    </View>
  );
}

export function LicencesScreen(): ReactNode {
  const [libraries] = useState(listLibraryLicences);
  // The selection outlives the sheet's visibility, so that the text stays while the sheet closes.
  const [selectedLibrary, setSelectedLibrary] = useState<LibraryLicence | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <Screen>
      <IconButton icon={ChevronLeft} label="Back" onPress={navigateBack} style={styles.back} />
      <FlashList
        data={libraries}
        keyExtractor={({ name }) => name}
        ListHeaderComponent={Credits}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            subtitle={item.licence}
            style={styles.library}
            onPress={() => {
              setSelectedLibrary(item);
              setIsSheetVisible(true);
            }}
          />
        )}
      />
      {selectedLibrary !== null && (
        <Sheet
          isVisible={isSheetVisible}
          title={selectedLibrary.name}
          onClose={() => setIsSheetVisible(false)}
        >
          <Text variant="caption" color="text">
            {selectedLibrary.text ?? `Published under the ${selectedLibrary.licence} licence.`}
          </Text>
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  back: { marginLeft: 6, marginTop: 4 },
  list: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 24 },
  credits: { gap: 20 },
  titles: { gap: 4 },
  library: { paddingHorizontal: 0 },
});
