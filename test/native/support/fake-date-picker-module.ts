/** Android's date dialog. */
export const fakeDatePickerModule = { open: jest.fn() };
