CREATE TRIGGER release_draft_file AFTER DELETE ON draft_files BEGIN
  -- Trimming every character but "/" from the right leaves the folder and its slash.
  INSERT INTO untidy_folders (folder)
  VALUES (rtrim(rtrim(old.path, replace(old.path, '/', '')), '/'))
  ON CONFLICT DO NOTHING;
END;
