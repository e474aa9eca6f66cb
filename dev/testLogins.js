export const TEST_LOGINS = {
  rider: 'rider@example.test',
  organizer: 'organizer@example.test',
  moderator: 'moderator@example.test',
};
