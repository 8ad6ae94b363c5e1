/** Makes the database reject new messages. Returns the function that ends the fault. */
export async function rejectNewMessages(database) {
  await database.queryRows(
    'alter table messages add constraint test_fault check (false) not valid',
  );
  return () => database.queryRows('alter table messages drop constraint test_fault');
}
