/** Call before `app.launch`. The one-time offer of notifications has then been declined, until Delete all. */
export function withOfferAnswered({ page }) {
  return page.addInitScript(() => {
    if (window === window.top && location.protocol === 'http:' && !localStorage.getItem('offer-answered')) {
      localStorage.setItem('offer-answered', '1')
      const records = [{ id: 'reminders', notifies: false, details: false, forAppointments: true, forRefills: true }]
      const opening = indexedDB.open('fernway-storage')
      opening.onupgradeneeded = () => opening.result.createObjectStore('storage')
      opening.onsuccess = () =>
        opening.result
          .transaction('storage', 'readwrite')
          .objectStore('storage')
          .put(JSON.stringify({ version: 2, records }), 'reminderSettings')
    }
  })
}
