-- PostgreSQL lets every role execute a new function. With SECURITY DEFINER, any role that can
-- connect, such as a read-only one, could then act as any user by setting app.user_id.
DO $$
DECLARE
  signature regprocedure;
BEGIN
  FOR signature IN
    SELECT oid FROM pg_proc
    WHERE prosecdef AND pronamespace = 'public'::regnamespace AND pg_has_role(proowner, 'USAGE')
      AND has_function_privilege('public', oid, 'EXECUTE')
  LOOP
    EXECUTE format(
      'REVOKE EXECUTE ON ROUTINE %1$s FROM PUBLIC; GRANT EXECUTE ON ROUTINE %1$s TO storytelling_app',
      signature
    );
  END LOOP;
END $$;
