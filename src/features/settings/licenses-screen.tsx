import { FlashList } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';

import { useNavigator } from '@/features/navigation';
import {
  BackButton,
  FLOATING_BAR_CLEARANCE,
  Header,
  Row,
  Screen,
  SCREEN_MARGIN,
  Separator,
  SheetHeading,
  SkeletonRows,
  Text,
  TextButton,
  useDialogs,
} from '@/ui';

interface LicensedPackage {
  name: string;
  license: string;
  text: string;
}

/** `npm run licenses` writes the list. Paragraphs that licenses share are stored once. */
async function loadPackages(): Promise<LicensedPackage[]> {
  const { packages, paragraphs } = (await import('./licenses.json')).default;
  return packages.map(({ name, license, paragraphIndexes }) => ({
    name,
    license,
    text: paragraphIndexes.map((index) => paragraphs[index]).join('\n\n'),
  }));
}

function RowSeparator() {
  return <Separator inset={SCREEN_MARGIN} />;
}

export function LicensesScreen() {
  const dialogs = useDialogs();
  const navigator = useNavigator();
  const { data: packages } = useQuery({ queryKey: ['licenses'], queryFn: loadPackages });

  function showLicense({ name, license, text }: LicensedPackage) {
    void dialogs.showSheet({ label: name }, (close) => (
      <>
        <SheetHeading
          title={name}
          message={license}
          trailing={<TextButton label="Done" isStrong onPress={close} />}
        />
        <Text variant="metadata" selectable>
          {text}
        </Text>
      </>
    ));
  }

  return (
    <Screen color="surface">
      <Header
        title="Open-source licenses"
        left={<BackButton onPress={() => navigator.goBack()} />}
        hasSeparator
      />
      {packages ? (
        <FlashList
          data={packages}
          renderItem={({ item }) => (
            <Row
              title={item.name}
              subtitle={item.license}
              hasChevron
              onPress={() => showLicense(item)}
            />
          )}
          ItemSeparatorComponent={RowSeparator}
          contentContainerStyle={{ paddingBottom: FLOATING_BAR_CLEARANCE }}
        />
      ) : (
        <SkeletonRows label="Loading licenses" />
      )}
    </Screen>
  );
}
