import { getCategoryLabel, LISTING_TYPES, toOptions } from '@chalklane/common/catalogue';
import { BLANK_OFFERING } from '@chalklane/common/listings/formValues';
import { isAddressPrivateByDefault } from '@chalklane/common/listings/privacy';
import { ChipSelect, TextField } from '../../../../components/forms';
import { useAuth } from '../../../../context/AuthContext';
import { useConfirm } from '../../../../context/DialogContext';
import { CategoryTiles } from '../fields/CategoryTiles';

export const BasicsSection = ({ form, fields, isDraft }) => {
  const { user } = useAuth();
  const confirmAction = useConfirm();

  const changeType = (type) => {
    form.setValue('type', type);
    // Once an address is entered, only its own switch may make it public.
    const isPrivate = isAddressPrivateByDefault(type);
    if (isDraft && (isPrivate || fields.address === '')) form.setValue('addressPrivate', isPrivate);
  };

  const changeCategory = async (category) => {
    if (category === fields.category) return;
    const isConfirmed =
      fields.subcategories.length === 0 ||
      (await confirmAction({
        title: `Change to ${getCategoryLabel(category)}?`,
        message:
          'The subjects that you chose will be cleared. To offer both, add a second listing.',
        confirmLabel: 'Change category',
      }));
    if (!isConfirmed) return;
    form.setValue('subcategories', []);
    form.setValue('offerings', category === 'tuition' ? [BLANK_OFFERING] : []);
    form.setValue('category', category);
  };

  return (
    <>
      <TextField
        form={form}
        name="name"
        label="Listing name"
        placeholder={`Such as ${user.name.split(' ')[0]}’s Classes`}
        autoCapitalize="words"
      />
      <ChipSelect
        label="You are listing as"
        options={toOptions(LISTING_TYPES)}
        value={fields.type}
        onChange={changeType}
      />
      <CategoryTiles value={fields.category} onChange={changeCategory} />
    </>
  );
};
