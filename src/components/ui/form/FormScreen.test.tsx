import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {useForm} from 'react-hook-form';
import {z} from 'zod';

import {renderComponent} from '../../../../dev/testing/renderComponent';
import FormCityField from './FormCityField';
import FormDateTimeField from './FormDateTimeField';
import FormScreen from './FormScreen';
import FormTextField from './FormTextField';

const schema = z.object({
  name: z.string().max(20, 'Too long'),
  password: z.string(),
  city: z.string().nullable(),
  startsAt: z.date().nullable(),
});

const saveValues = jest.fn();

const Editor = () => {
  const navigation = useNavigation();
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      name: '',
      password: '',
      city: null,
      startsAt: null,
    },
  });
  const submitForm = handleSubmit(async values => {
    await saveValues(values);
    navigation.goBack();
  });

  return (
    <FormScreen
      title="Editor"
      submitLabel="Save"
      onSubmit={submitForm}
      isSubmitting={formState.isSubmitting}
      hasUnsavedChanges={formState.isDirty}>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        characterLimit={20}
      />
      <FormTextField
        control={control}
        name="password"
        label="Password"
        secureTextEntry
      />
      <FormCityField control={control} name="city" />
      <FormDateTimeField control={control} name="startsAt" label="Start" />
    </FormScreen>
  );
};

const pressControl = async (name: string, role = 'button') => {
  await fireEventAsync.press(screen.getByRole(role, {name}));
  await act(() => jest.runOnlyPendingTimersAsync());
};

const enterText = (label: string, text: string) =>
  fireEventAsync.changeText(screen.getByLabelText(label), text);

beforeEach(() => saveValues.mockReset());

describe('fields', () => {
  beforeEach(() => renderComponent(<Editor />));

  it('shows the error of an invalid field and saves nothing', async () => {
    await enterText('Name', 'a'.repeat(21));

    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Too long');
    expect(saveValues).not.toHaveBeenCalled();
  });

  it('shows no counter far from the limit', async () => {
    await enterText('Name', 'Moda');

    expect(screen.queryByText('4 / 20')).toBeNull();
  });

  it('counts code points near the limit', async () => {
    await enterText('Name', '📚'.repeat(17));

    expect(screen.getByText('17 / 20')).toBeOnTheScreen();
  });

  it('reveals a password', async () => {
    await pressControl('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp(
      'secureTextEntry',
      false,
    );
  });

  it('finds a city that is typed without Turkish letters', async () => {
    await pressControl('City');
    await enterText('Search cities', 'sanliurfa');

    await pressControl('Şanlıurfa', 'radio');
    await pressControl('Save');

    expect(saveValues.mock.lastCall).toMatchObject([{city: 'Şanlıurfa'}]);
  });

  it("stores the picker's date", async () => {
    const startsAt = new Date('2027-01-14T20:30');
    await pressControl('Start: date');

    await fireEventAsync(
      screen.getByTestId('date-time-picker'),
      'confirm',
      startsAt,
    );
    await pressControl('Save');

    expect(saveValues.mock.lastCall).toMatchObject([{startsAt}]);
  });
});

describe('leaving', () => {
  it('leaves an unchanged form without a prompt', async () => {
    const {navigation} = await renderComponent(<Editor />);

    await pressControl('Back');

    expect(navigation.getCurrentRoute()?.name).toBe('Previous');
  });

  it('keeps the text when the user continues editing', async () => {
    await renderComponent(<Editor />);
    await enterText('Name', 'Moda');

    await pressControl('Back');
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Moda');
  });

  it('leaves when the user discards the changes', async () => {
    const {navigation} = await renderComponent(<Editor />);
    await enterText('Name', 'Moda');

    await pressControl('Back');
    await pressControl('Discard');

    expect(navigation.getCurrentRoute()?.name).toBe('Previous');
  });

  it('leaves without a prompt after saving', async () => {
    const {navigation} = await renderComponent(<Editor />);
    await enterText('Name', 'Moda');

    await pressControl('Save');

    expect(navigation.getCurrentRoute()?.name).toBe('Previous');
  });
});
