// Sends a CSV as a file to save.

export function sendCsv(response, fileName, csv) {
  response.attachment(fileName).set('Cache-Control', 'no-store').send(csv);
}
