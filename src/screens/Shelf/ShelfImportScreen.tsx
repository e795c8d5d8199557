import type {ScreenProps} from '../../navigation/routes';
import ImportDetail from './import/ImportDetail';
import ImportStart from './import/ImportStart';

const ShelfImportScreen = ({route, navigation}: ScreenProps<'ShelfImport'>) => {
  const importId = route.params?.importId;

  return importId ? (
    <ImportDetail
      key={importId}
      importId={importId}
      onRestart={() => navigation.setParams({importId: undefined})}
    />
  ) : (
    <ImportStart
      onOpenImport={({id}) => navigation.setParams({importId: id})}
    />
  );
};

export default ShelfImportScreen;
