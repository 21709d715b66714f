-- Drawn signatures, apart from the record, as lists and exports need none of their bytes.
-- A record that holds its own drawings still opens, and gives them up when it is next sealed.
alter table visits
  add column drawings_encrypted bytea,
  -- Every row passes, so checking them would only hold up the start.
  add constraint visits_drawings_go_with_record
    check (record_encrypted is not null or drawings_encrypted is null) not valid;
