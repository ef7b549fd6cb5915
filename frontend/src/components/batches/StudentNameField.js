import { TextField } from '../forms';

export const StudentNameField = (props) => (
  <TextField
    name="studentName"
    label="Student’s name"
    icon="person-outline"
    autoCapitalize="words"
    autoCorrect={false}
    {...props}
  />
);
