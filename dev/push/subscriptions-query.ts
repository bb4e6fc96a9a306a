/** Subscribes installs in Minden, Iowa to tornado warnings. Each token is the install's number. */
export function createSubscriptionsQuery(installCount: number): string {
  return `
    insert into push_subscriptions
    select index, index, 'UTC', '{tornadoWarning}'
    from generate_series(1, ${installCount}) as index;
    insert into push_places
    select index, 'Minden', point(-95.543, 41.467)
    from generate_series(1, ${installCount}) as index;
  `;
}
