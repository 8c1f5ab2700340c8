export const reminders = `
-- When to look at a family's reminders next, and which of the current ones are queued already.
create table reminder_looks (
  family_id uuid primary key references families on delete cascade,
  next_look_at timestamptz not null,
  queued jsonb not null default '[]'
);
create index on reminder_looks (next_look_at);

-- 1970 is due by any server's clock. The row stays locked until the write commits, even where the
-- condition spares it an update, so a sweep cannot put the next look off without seeing the write.
create function app.bring_look_forward() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$ begin
  insert into reminder_looks (family_id, next_look_at) values (new.id, 'epoch')
    on conflict (family_id) do update set next_look_at = 'epoch'
    where reminder_looks.next_look_at > 'epoch';
  return null;
end $$;

create trigger bring_look_forward after update of revision on families
  for each row execute function app.bring_look_forward();

-- Members have no rights in the job queue. Through this they can add to it for their own family.
create function app.queue_deliveries(family uuid, deliveries jsonb) returns void
language plpgsql security definer set search_path = public, pg_temp as $$ begin
  if current_setting('role') = 'twinporch_member'
    and family <> all(array(select app.member_families()))
  then
    raise insufficient_privilege;
  end if;

  perform graphile_worker.add_jobs(array(
    select jsonb_populate_record(null::graphile_worker.job_spec, jsonb_build_object(
      'identifier', 'deliver',
      'payload', delivery || jsonb_build_object('familyId', family),
      -- Neither a double dose nor a push waits behind a backlog of reminder emails.
      'priority', case when delivery ? 'doubleDoseId' or delivery ->> 'channel' = 'push'
        then 0 else 1 end
    ))
    from jsonb_array_elements(deliveries) as delivery
  ));
end $$;
`;
