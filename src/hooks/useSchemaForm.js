import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

/** Returns a react-hook-form form that holds text as typed and submits the output of the zod `schema`. */
export const useSchemaForm = (schema, defaultValues) =>
  useForm({ resolver: zodResolver(schema), defaultValues });
