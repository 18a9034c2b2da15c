import { mdiChevronRight } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { getGroupItemStyle } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Sheet } from '../../ui/overlay';
import { Row } from '../../ui/row';
import { LIST_CONTENT_STYLE, Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import libraries from './licenses.json';

type Library = (typeof libraries)[number];

export function LicensesScreen({ navigation }: ScreenProps<'Licenses'>): ReactNode {
  const [openLibrary, setOpenLibrary] = useState<Library | null>(null);
  return (
    <Screen title="Open-source licences" onBack={navigation.goBack} isList>
      <FlatList
        data={libraries}
        keyExtractor={({ name }) => name}
        contentContainerStyle={LIST_CONTENT_STYLE}
        renderItem={({ item, index }) => (
          <Row
            title={item.name}
            description={item.license}
            trailing={<Icon path={mdiChevronRight} />}
            onPress={() => setOpenLibrary(item)}
            style={getGroupItemStyle(index, libraries.length)}
          />
        )}
      />
      {openLibrary && (
        <Sheet title={openLibrary.name} onDismiss={() => setOpenLibrary(null)}>
          <Text color="onSurfaceVariant">{openLibrary.text}</Text>
          <Button variant="tonal" label="Close" onPress={() => setOpenLibrary(null)} />
        </Sheet>
      )}
    </Screen>
  );
}
