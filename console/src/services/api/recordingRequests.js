import {getResponseBody, httpClient} from './httpClient';

export const fetchRecordings = params =>
  httpClient.get('/admin/recordings', {params}).then(getResponseBody);

export const fetchRecorderStatus = () =>
  httpClient.get('/admin/recordings/status').then(getResponseBody);

export const deleteRecording = recordingId =>
  httpClient.delete(`/admin/recordings/${recordingId}`);

/** Resolves to a short-lived URL of the audio file that needs no Authorization header. */
export const createRecordingUrl = async (recordingId, params) => {
  const response = await httpClient.post(
    `/admin/recordings/${recordingId}/link`,
  );
  return httpClient.getUri({url: response.data.url, params});
};
