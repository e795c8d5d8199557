import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import Banner from '../../components/ui/Banner';
import Column from '../../components/ui/Column';
import IconButton from '../../components/ui/IconButton';
import {useServices} from '../../context/ServicesContext';
import {useAppTheme} from '../../context/ThemeContext';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useIsbnLookup} from '../../hooks/useBooks';
import {getErrorMessage} from '../../services/api/getErrorMessage';
import {radius, spacing} from '../../theme/metrics';
import {parseIsbn} from '../../utils/isbn';

const useBarcodeLookup = () => {
  const navigation = useAppNavigation();
  const lookup = useIsbnLookup();
  const [barcode, setBarcode] = useState('');

  const openBook = (isbn: string) =>
    lookup.mutate(isbn, {
      onSuccess: book =>
        book
          ? navigation.replace('BookDetail', {bookId: book.id})
          : navigation.replace('BookSuggestion', {isbn}),
    });

  const handleScan = (scannedBarcode: string) => {
    // The camera repeats a barcode for as long as it stays in view.
    if (scannedBarcode === barcode || lookup.isPending || lookup.isSuccess) {
      return;
    }
    setBarcode(scannedBarcode);
    if (parseIsbn(scannedBarcode)) {
      openBook(scannedBarcode);
    }
  };

  return {
    handleScan,
    isOtherBarcode: barcode !== '' && !parseIsbn(barcode),
    isPending: lookup.isPending,
    error: lookup.error,
    retryLookup: () => openBook(barcode),
  };
};

const LookupStatus = ({
  lookup,
}: {
  lookup: ReturnType<typeof useBarcodeLookup>;
}) => {
  const {t} = useTranslation();

  if (lookup.isOtherBarcode) {
    return (
      <Banner
        rounded
        announced
        tone="warning"
        icon="triangle-alert"
        message={t('books.scanner.notIsbn')}
      />
    );
  }
  if (lookup.error) {
    return (
      <Banner
        rounded
        announced
        tone="error"
        icon="circle-alert"
        message={getErrorMessage(lookup.error)}
        action={{label: t('common.retry'), onPress: lookup.retryLookup}}
      />
    );
  }
  return (
    <Banner
      rounded
      icon="scan-barcode"
      message={t(
        lookup.isPending ? 'books.scanner.searching' : 'books.scanner.hint',
      )}
    />
  );
};

type Props = {onCameraError: () => void};

/** Opens the scanned book, or the suggestion form when the catalog lacks it. */
const IsbnScanner = ({onCameraError}: Props) => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const {BarcodeScanner} = useServices();
  const lookup = useBarcodeLookup();
  const [isTorchOn, setIsTorchOn] = useState(false);

  return (
    <Column flex style={{backgroundColor: colors.mediaBackground}}>
      <BarcodeScanner
        isTorchOn={isTorchOn}
        onScan={lookup.handleScan}
        onError={onCameraError}
      />
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>
        <Column flex justify="flex-end">
          <LookupStatus lookup={lookup} />
        </Column>
        <View style={[styles.frame, {borderColor: colors.onFill}]} />
        <Column flex align="center">
          <IconButton
            icon="flashlight"
            variant={isTorchOn ? 'primary' : 'round'}
            label={t('books.scanner.torch')}
            selected={isTorchOn}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </Column>
      </View>
    </Column>
  );
};

const styles = StyleSheet.create({
  overlay: {gap: spacing.xl, padding: spacing.xl, pointerEvents: 'box-none'},
  frame: {
    height: 170,
    borderWidth: 2,
    borderRadius: radius.sheet,
    pointerEvents: 'none',
  },
});

export default IsbnScanner;
