import { formatCpf, formatPhone } from '@folego/core';
import { TEST_LOGINS, TEST_PASSWORD } from '../../testLogins';
import { CopyButton } from './CopyButton';
import { Section } from './Section';

export function LoginSection() {
  return (
    <Section
      title="Test logins"
      accessory={
        <span className="secondary">
          Click to copy. Password: <CopyButton text={TEST_PASSWORD} />
        </span>
      }
    >
      <div className="scrollable">
        <table>
          <thead>
            <tr>
              <th>Shows</th>
              <th>CPF</th>
              <th>Phone</th>
              <th>E-mail</th>
            </tr>
          </thead>
          <tbody>
            {Object.values(TEST_LOGINS).map(
              ({ cpf, phone, email, description }) => (
                <tr key={cpf}>
                  <th scope="row">{description}</th>
                  <td>
                    <CopyButton text={formatCpf(cpf)} />
                  </td>
                  <td>
                    <CopyButton text={formatPhone(phone)} />
                  </td>
                  <td>
                    <CopyButton text={email} />
                  </td>
                </tr>
              )
            )}
          </tbody>
        </table>
      </div>
    </Section>
  );
}
