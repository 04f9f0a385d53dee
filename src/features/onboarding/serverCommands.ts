/** Shell commands that the guides show; they must match docs/self-hosting.md. */
export const SERVER_COMMANDS = {
  configure: 'cp .env.example .env',
  start: 'docker compose up -d',
  showLogs: 'docker compose logs roampost',
  createOwnerCode:
    'docker compose exec roampost python manage.py create_owner_invite',
  rebuild: 'docker compose up -d --build',
} as const;
