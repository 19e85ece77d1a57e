<paths>
    <files-path name="files" path="." />
</paths>
