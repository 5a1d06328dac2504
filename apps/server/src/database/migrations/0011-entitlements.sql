-- The last known state of a store subscription. The store is the source of truth.
CREATE TABLE purchase (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  store text NOT NULL CHECK (store IN ('appStore', 'googlePlay')),
  -- The App Store's originalTransactionId, or Google Play's purchase token.
  store_purchase_id text NOT NULL,
  user_id uuid NOT NULL REFERENCES app_user ON DELETE CASCADE,
  -- Null while the subscription gives no access.
  active_until timestamptz,
  will_renew boolean NOT NULL,
  -- The start of the store request that returned this state.
  checked_at timestamptz NOT NULL,
  UNIQUE (store, store_purchase_id)
);
CREATE INDEX ON purchase (user_id);

CREATE TABLE access_grant (
  user_id uuid PRIMARY KEY REFERENCES app_user ON DELETE CASCADE,
  active_until timestamptz NOT NULL
);

-- entitlement_active_until is derived from both tables, so neither overwrites the other.
CREATE FUNCTION update_entitlement() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  -- The lock comes first, so that the UPDATE's snapshot includes a concurrent writer's row.
  PERFORM FROM app_user WHERE id IN (OLD.user_id, NEW.user_id) ORDER BY id FOR NO KEY UPDATE;
  UPDATE app_user SET entitlement_active_until = greatest(
    (SELECT max(active_until) FROM purchase WHERE user_id = app_user.id),
    (SELECT active_until FROM access_grant WHERE user_id = app_user.id)
  )
  WHERE id IN (OLD.user_id, NEW.user_id);
  RETURN NULL;
END $$;

CREATE TRIGGER update_entitlement AFTER INSERT OR UPDATE OR DELETE ON purchase
FOR EACH ROW EXECUTE FUNCTION update_entitlement();
CREATE TRIGGER update_entitlement AFTER INSERT OR UPDATE OR DELETE ON access_grant
FOR EACH ROW EXECUTE FUNCTION update_entitlement();
