const PARTS = {
  appointments: ({ createdAt }) => createdAt.slice(0, 4),
  questions: ({ createdAt }) => createdAt.slice(0, 4),
  doses: ({ medicationId, day }) => `${medicationId}/${day.slice(0, 7)}`,
  measurements: ({ measure, recordedAt }) => `${measure}/${recordedAt.slice(0, 7)}`,
  labResults: ({ testId, day }) => `${testId}/${day.slice(0, 7)}`,
}

/** Writes records by kind straight to storage, over what their keys held, and restarts the app. */
export async function store(app, byKind) {
  const pages = Object.entries(byKind).flatMap(([kind, all]) => {
    const keyOf = record => (PARTS[kind] ? `${kind}/${PARTS[kind](record)}` : kind)
    return [...new Set(all.map(keyOf))].map(key => [key, all.filter(record => keyOf(record) === key)])
  })
  await app.page.evaluate(
    all =>
      Promise.all(
        all.map(([key, records]) => window.fernway.storage.write(key, JSON.stringify({ version: 2, records }))),
      ),
    pages,
  )
  await app.restart()
}
