export const README_NAME = 'README.txt';

export const README_TEXT = `This folder is a backup made by the Paperpeti app.

To get your documents back, install Paperpeti and choose "Restore from backup". It is free.
Please do not rename, edit or delete anything here: a restore needs these files as they are.

Reading it without the app

pages/ has a folder for each page, named <document id>-<upload id>.
A file in it is named <offset>-<length>-<random>.
- Skip any file whose size is not the <length> in its name. Its upload was cut short.
- A .jpg file is the whole page.
- Each .bin file holds the page's bytes from <offset> on. Write every part at its offset
  into one file, and that file is the page's JPEG. Parts can overlap.

manifests/ has the names, dates, amounts, folders and tags of your documents, as JSON.
A file in it is named <time>-<SHA-256 of its bytes>.
- Skip any file that does not match the hash in its name.
- Read all the others. Where an id appears twice, take the record with the later updatedAt.
  If two phones edited it at once, fieldTimes says which has the newer value of each field.
- A record with "deleted":true means that the document or folder was deleted.
- Times count milliseconds since 1970. Amounts are in hundredths, such as paise.
- A page's remoteFileId is its .jpg file, or its folder, under pages/.
`;
