export const capture = `
  -- The photo that each page was cut from. A row outlives its page until its file has been deleted.
  CREATE TABLE page_photos (
    page_id TEXT UNIQUE REFERENCES pages ON DELETE SET NULL ON UPDATE CASCADE,
    file_name TEXT NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    bytes INTEGER NOT NULL,
    is_whole INTEGER NOT NULL,
    adjustment TEXT NOT NULL
  ) STRICT;
  CREATE INDEX page_photos_by_file ON page_photos (file_name);

  CREATE INDEX documents_for_name_suggestions
    ON documents (name, created_at, deleted_at, needs_details_since)
    WHERE deleted_at IS NULL AND needs_details_since IS NULL;

  -- A hidden field's label tells which type its value was entered under.
  UPDATE drafts SET json = json_remove(json_set(json,
    '$.waitingPhotos', json_array(),
    '$.isPile', json('false'),
    '$.savedCount', NULL,
    '$.form.typeChosen', json('true'),
    '$.form.alreadySettled', NULL,
    '$.form.hiddenValues', json((
      SELECT json_group_array(json_object(
        'type', CASE
          WHEN label IN ('Purchase date', 'Warranty end date', 'Order ID') THEN 'warranty_invoice'
          WHEN label IN ('Event or travel date', 'Reference ID', 'Venue') THEN 'ticket'
          WHEN label IN ('Delivery date', 'Courier') THEN 'delivery'
          WHEN label IN ('Document number', 'Expiry date') THEN 'personal'
          WHEN label IN ('Visit date', 'Provider') THEN 'medical'
          ELSE 'receipt_bill'
        END,
        'key', field,
        'value', drafts.json -> 'form' ->> field))
      FROM (SELECT value ->> 'label' AS label, value ->> 'key' AS field
            FROM json_each(drafts.json, '$.form.hiddenFields'))))),
    '$.form.hiddenFields');

  -- An edit adjusted a saved page's own file, and that names the page whose covers it must keep.
  UPDATE drafts SET json = json_set(json,
    '$.original.form.hiddenValues', json_array(),
    '$.pages', json((
      SELECT json_group_array(json_patch(edited.value, json_object('source', json((
        SELECT json_object('pageId', saved.value ->> 'id', 'adjustment', json('{
          "corners": [{"x": 0, "y": 0}, {"x": 1, "y": 0}, {"x": 1, "y": 1}, {"x": 0, "y": 1}],
          "quarterTurns": 0, "filter": "original"}'))
        FROM json_each(drafts.json, '$.original.pages') AS saved
        WHERE saved.value ->> 'fileName' = edited.value ->> '$.photo.fileName')))))
      FROM json_each(drafts.json, '$.pages') AS edited)))
    WHERE json ->> 'original' IS NOT NULL
`;
