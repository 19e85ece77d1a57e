import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { FormFieldName } from '../../store/drafts/validation';
import { DeletedFindBanner } from './DeletedFindBanner';
import { HasSubmittedContext } from './editorContext';
import { EditorFooter } from './EditorFooter';
import { CategoryField } from './fields/CategoryField';
import { IngredientField } from './fields/IngredientField';
import { LocationField } from './fields/LocationField';
import { NotesField } from './fields/NotesField';
import { PriceField } from './fields/PriceField';
import { SupplierField } from './fields/SupplierField';
import { LeaveSheet } from './LeaveSheet';
import { MediaSection } from './media/MediaSection';
import { useFindEditor } from './useFindEditor';

export function FindForm(): ReactElement {
  const { isEdit, isDeleted, fieldNames, gps, picker, leaveGuard, fieldScroll, submission } =
    useFindEditor();

  const fields: Record<FormFieldName, ReactElement> = {
    ingredient: <IngredientField />,
    category: <CategoryField />,
    location: <LocationField gps={gps} />,
    supplierName: <SupplierField />,
    price: <PriceField />,
    notesPrice: <NotesField name="notesPrice" />,
    notesQuality: <NotesField name="notesQuality" />,
    notesAvailability: <NotesField name="notesAvailability" />,
    notesSourcing: <NotesField name="notesSourcing" />,
  };

  return (
    <HasSubmittedContext.Provider value={submission.hasSubmitted}>
      <Screen
        scrollRef={fieldScroll.scrollRef}
        header={<ScreenHeader title={isEdit ? 'Edit find' : 'New find'} leaveButton="close" />}
        footer={
          <EditorFooter
            isEdit={isEdit}
            isDeleted={isDeleted}
            isImporting={picker.isImporting}
            gpsStatus={gps.status}
            submission={submission}
          />
        }
      >
        <View ref={fieldScroll.formRef} collapsable={false} className="gap-4">
          {isDeleted ? <DeletedFindBanner /> : <MediaSection picker={picker} />}
          {fieldNames.map(name => (
            <View key={name} ref={fieldScroll.createFieldRef(name)} collapsable={false}>
              {fields[name]}
            </View>
          ))}
        </View>
      </Screen>
      <LeaveSheet isEdit={isEdit} leaveGuard={leaveGuard} />
    </HasSubmittedContext.Provider>
  );
}
