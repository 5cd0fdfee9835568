import { createAppStore } from '../../src/store/createAppStore';
import { buildExpense, buildNote } from '../../test/factories';
import { createMemoryStorage } from '../../test/fakes/memoryStorage';

describe('import actions', () => {
  it('adds the records once when the same additions are confirmed twice', () => {
    const store = createAppStore(createMemoryStorage());
    const additions = { expenses: [buildExpense()], expenseCategories: [] };

    store.getState().importExpenses(additions);
    store.getState().importExpenses(additions);

    expect(store.getState().expenses).toHaveLength(1);
  });

  it('never replaces a record that has the same id', () => {
    const store = createAppStore(createMemoryStorage());
    store.setState({ notes: [buildNote({ id: 'note', body: 'Edited' })] });

    store
      .getState()
      .importNotes({ notes: [buildNote({ id: 'note' })], noteCategories: [] });

    expect(store.getState().notes).toMatchObject([{ body: 'Edited' }]);
  });
});
